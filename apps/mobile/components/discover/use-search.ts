import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import {
  changeLink,
  ownParams,
  preferredTags,
  readLink,
  withEveryField,
  type LinkParams,
  type Search,
  type SearchChange,
} from '@/lib/discover/link';
import { useParams } from '@/lib/use-params';
import { useStableCallback } from '@/lib/use-stable-callback';
import { createAccountStore } from '@/stores/saved-store';
import { useOptionalUser } from '@/stores/session';

export interface LinkedSearch extends Search {
  params: LinkParams;
  change: (change: SearchChange) => void;
}

/** The last link, and the preferences under which it was made. A guest has none. */
const useLastLink = createAccountStore({ json: '{}', preferences: null as string | null });

/** A bare link, as the tab bar opens, means the last one. New preferences, saved anywhere, replace its tags. */
function currentLink(given: string, preferences: string | null): string {
  const last = useLastLink.getState();
  const json = given === '{}' ? last.json : given;
  if (last.preferences === null || last.preferences === preferences) return json;
  const { tags, ...others } = JSON.parse(json) as LinkParams;
  return tags === preferences ? json : JSON.stringify(others);
}

/** The search that Discover's link and the preferences make together. */
export function useSearch(): LinkedSearch {
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const user = useOptionalUser();
  const usualTags = preferredTags(user);
  const preferences = user && usualTags;
  const given = JSON.stringify(ownParams(useParams()));
  const json = currentLink(given, preferences);
  const params = useMemo(() => JSON.parse(json) as LinkParams, [json]);

  useEffect(() => {
    useLastLink.setState({ json, preferences });
    if (json !== given) navigation.setParams(withEveryField(params));
  }, [json, given, params, preferences, navigation]);

  const change = useStableCallback((asked: SearchChange) => {
    // From the store, so that two taps before a render both count.
    const last = JSON.parse(useLastLink.getState().json) as LinkParams;
    const changed = changeLink(last, usualTags, asked);
    useLastLink.setState({ json: JSON.stringify(changed) });
    navigation.setParams(withEveryField(changed));
  });

  const search = useMemo(() => readLink(params, usualTags), [params, usualTags]);
  return { ...search, params, change };
}
