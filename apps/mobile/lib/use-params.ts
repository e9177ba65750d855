import { useRoute } from '@react-navigation/native';
import type { Params } from './links';

/** The values in the screen's link. Name those of its path, which are always there. */
export function useParams<InPath extends string = never>(): Params & Record<InPath, string> {
  return (useRoute().params ?? {}) as Params & Record<InPath, string>;
}
