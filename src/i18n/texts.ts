/** Each text in English, then in Traditional Chinese. `{{name}}` marks a value. */
export type Texts = Record<string, readonly [english: string, chinese: string]>;
