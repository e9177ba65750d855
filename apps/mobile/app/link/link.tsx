import { codeKind } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { AcceptLink } from '@/components/links/AcceptLink';
import { EndedLink } from '@/components/links/EndedLink';
import { LinkFrame } from '@/components/links/LinkFrame';
import type { OpenLink } from '@/components/links/LinkOffer';
import { ReadFallback } from '@/components/shared/ReadBoundary';
import { isRefusal } from '@/lib/api/api-error';
import { pointLinkRead } from '@/lib/api/point-links';
import { codeIn } from '@/lib/code-links';
import { useFreshRead } from '@/lib/read';
import { useParams } from '@/lib/use-params';

function KnownLink({ code }: { code: string }): ReactNode {
  const read = useFreshRead(pointLinkRead(code));
  const link = read.data;
  // Once the form is up, a failed read must not take what was typed with it.
  const [offer, setOffer] = useState<OpenLink | null>(null);
  if (link?.status === 'open' && link !== offer) setOffer(link);

  const ended = link && link.status !== 'open' && <EndedLink status={link.status} venue={link} />;
  if (offer) return <AcceptLink code={code} link={offer} ended={ended} />;
  if (isRefusal(read.error, 'unknown_code')) return <EndedLink status="unknown" />;
  return (
    ended || (
      <LinkFrame>
        <ReadFallback read={read} />
      </LinkFrame>
    )
  );
}

export function LinkPage(): ReactNode {
  const code = codeIn(useParams().code ?? '');
  if (codeKind(code) !== 'link') return <EndedLink status="unknown" />;
  return <KnownLink key={code} code={code} />;
}
