import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { ownParams, type LinkParams } from '@/lib/discover/link';
import { useParams } from '@/lib/use-params';
import { createAccountStore } from '@/stores/saved-store';

const useLastLink = createAccountStore({ json: '{}' });

/** Discover's part of the link. Coming back by a bare link, as the tab bar does, restores the last one. */
export function useLink(): [LinkParams, (params: LinkParams) => void] {
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const given = JSON.stringify(ownParams(useParams()));
  const json = given === '{}' ? useLastLink.getState().json : given;
  const params = useMemo(() => JSON.parse(json) as LinkParams, [json]);

  useEffect(() => {
    useLastLink.setState({ json });
    if (json !== given) navigation.setParams(params);
  }, [json, given, params, navigation]);

  return [params, navigation.setParams];
}
