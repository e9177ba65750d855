import type {
  LinkKind,
  NewPointLink,
  OwnPointLink,
  PointLink,
  PointLinkInput,
  PointLinkList,
} from '@breakfast/contract';
import type { Read } from '@/lib/read';
import { request } from './client';

export function pointLinkRead(code: string): Read<PointLink> {
  return { path: `/point-links/${code}` };
}

/** A person's open gifts, and for an owner also the venue's open award links. */
export const openLinksRead: Read<PointLinkList> = { path: '/me/point-links', saved: true };

export function createLink(body: PointLinkInput, idempotencyKey: string): Promise<NewPointLink> {
  return request('POST', '/point-links', { body, idempotencyKey });
}

export function cancelLink(id: string): Promise<void> {
  return request('DELETE', `/point-links/${id}`);
}

export function linksOfKind(list: PointLinkList | undefined, kind: LinkKind): OwnPointLink[] {
  return list?.links.filter((link) => link.kind === kind) ?? [];
}
