import { z } from 'zod';
import { emptySchema, idSchema } from './common';
import { MEMBERS_AND_PANELS, type EndpointGroup } from './endpoint';

/** A household's id and address, without its members. Basement floors are negative. */
export const homeSchema = z.object({
  id: idSchema,
  building: z.string(),
  floor: z.number(),
  unit: z.string(),
});

export type Home = z.infer<typeof homeSchema>;
export type HomeAddress = Omit<Home, 'id'>;

const directorySchema = z.object({
  buildings: z.array(z.object({ name: z.string(), streetNumber: z.string() })),
  /** Ordered by building, floor and unit. */
  homes: z.array(homeSchema),
  /** Homes in which nobody is signed in. Empty unless the caller is staff. */
  homeIdsWithoutApp: z.array(idSchema),
});

export type Directory = z.infer<typeof directorySchema>;

export const directoryEndpoints = {
  getDirectory: {
    method: 'GET',
    path: '/directory',
    access: MEMBERS_AND_PANELS,
    input: emptySchema,
    output: directorySchema,
    topics: ['households'],
  },
} satisfies EndpointGroup;

export const languageSchema = z.enum(['en', 'zh-TW']);
export type Language = z.infer<typeof languageSchema>;

export function formatFloor(floor: number, language: Language): string {
  if (floor < 0) {
    return `B${-floor}`;
  }
  return language === 'en' ? `${floor}F` : `${floor}樓`;
}

export function formatBuilding(building: string, language: Language): string {
  const needsSuffix = language === 'zh-TW' && building !== '' && !/[棟號區館座樓]$/.test(building);
  return needsSuffix ? `${building}棟` : building;
}

/** `A 12F-3` in English, `A棟 12樓之3` in Chinese. */
export function formatHome({ building, floor, unit }: HomeAddress, language: Language): string {
  const unitSuffix = unit && `${language === 'en' ? '-' : '之'}${unit}`;
  return `${formatBuilding(building, language)} ${formatFloor(floor, language)}${unitSuffix}`.trim();
}
