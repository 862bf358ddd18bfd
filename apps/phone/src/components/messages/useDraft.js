import { useEffect, useState } from 'react';
import useCachedState from '../../hooks/useCachedState';
import useStableCallback from '../../hooks/useStableCallback';

/** The composer's text. It is saved on unmount and restored when the conversation is reopened. */
export default function useDraft(conversationId) {
  const [savedDrafts, setSavedDrafts] = useCachedState('messageDrafts', {}, { persist: 'always' });
  const [draft, setDraft] = useState(savedDrafts[conversationId] ?? '');
  const saveDraft = useStableCallback((text = draft) => {
    setSavedDrafts((drafts) => drafts && { ...drafts, [conversationId]: text || undefined });
  });
  useEffect(() => {
    // The saved copy is cleared, so that text sent before a crash is not restored.
    saveDraft('');
    return () => saveDraft();
  }, [saveDraft]);
  return [draft, setDraft];
}
