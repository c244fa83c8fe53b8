import { MergePreviewSchema, type MergePair, type MergePreview } from '@alliance/core/members/merge/schemas';
import type { Refusal } from '@alliance/core/records/refusal';
import { useEffect, useState } from 'react';
import { toRefusal } from '../../../sync/refusals.ts';
import { useAlliance } from '../../shell/contexts.ts';

interface Outcome {
  readonly preview?: MergePreview;
  readonly refusal?: Refusal;
}

/** Asks the server what merging the pair would do. Both `preview` and `refusal` are undefined while it loads. */
export function useMergePreview({ primaryId, secondaryId }: MergePair): Outcome & { readonly retry: () => void } {
  const { api, id: allianceId } = useAlliance();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [response, setResponse] = useState<Outcome & { requestKey: string }>();
  const requestKey = [primaryId, secondaryId, attemptIndex].join('|');
  useEffect(() => {
    let isCurrent = true;
    const path = `/alliances/${allianceId}/merge-preview`;
    void api
      .request({ method: 'POST', path, body: { primaryId, secondaryId }, reply: MergePreviewSchema })
      .then(
        (preview) => ({ preview }),
        (error: unknown) => ({ refusal: toRefusal(error) }),
      )
      .then((outcome) => isCurrent && setResponse({ ...outcome, requestKey }));
    return () => {
      isCurrent = false;
    };
  }, [api, allianceId, primaryId, secondaryId, requestKey]);
  return { ...(response?.requestKey === requestKey ? response : {}), retry: () => setAttemptIndex(attemptIndex + 1) };
}
