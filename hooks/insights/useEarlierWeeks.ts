import { useEffect, useEffectEvent, useState } from "react";
import { listSyntheses, type SynthesisPage } from "../../api/syntheses";
import type { Synthesis } from "../../api/types";
import { useJournal, useSyncStatus } from "../../context/MemberContext";
import { useAsyncAction, type AsyncAction } from "../useAsyncAction";

type EarlierWeeks = { weeks: Synthesis[]; hasMore: boolean; nextPageAction: AsyncAction };

/** Pages through the finished weeks, newest first. They are held in memory only. */
export function useEarlierWeeks(): EarlierWeeks {
  const { api } = useJournal();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [{ syntheses, hasMore }, setLoadedPages] = useState<SynthesisPage>({ syntheses: [], hasMore: true });

  const nextPageAction = useAsyncAction(async () => {
    if (hasMore) {
      const page = await listSyntheses(api, syntheses.at(-1)?.endDate);
      setLoadedPages({ syntheses: [...syntheses, ...page.syntheses], hasMore: page.hasMore });
    }
  });
  const loadNextPage = useEffectEvent(nextPageAction.run);

  useEffect(() => {
    if (isOnline) {
      loadNextPage();
    }
  }, [isOnline]);

  return { weeks: syntheses.filter((synthesis) => synthesis.finished), hasMore, nextPageAction };
}
