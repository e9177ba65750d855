export function photoUrl(id: string): string {
  return `/photos/${id}`;
}

export function thumbnailUrl(id: string): string {
  return `/photos/${id}/thumbnail`;
}
