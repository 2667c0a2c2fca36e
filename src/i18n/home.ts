import type { Texts } from './texts';

export const home = {
  title: ['Home', '首頁'],
  morning: ['Good morning', '早安'],
  afternoon: ['Good afternoon', '午安'],
  evening: ['Good evening', '晚安'],
  guard: ['Guard', '管理室'],
  services: ['Services', '社區服務'],
} satisfies Texts;
