import type { ComponentType } from 'react';
import type { Area } from '@/lib/screens';

type Pages = { PAGES: Partial<Record<string, ComponentType>> };

export const AREAS: Record<Area, () => Promise<Pages>> = {
  account: () => import('./account'),
  auth: () => import('./auth'),
  discover: () => import('./discover'),
  feedback: () => import('./feedback'),
  link: () => import('./link'),
  merchant: () => import('./merchant'),
  till: () => import('./till'),
  venue: () => import('./venue'),
  wallet: () => import('./wallet'),
};
