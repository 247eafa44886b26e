const getDraftKey = (rigId) => `checklist:${rigId}`;

/** Loads the Rebuild checklist of a rig, and keeps its progress as a draft. */
export function createChecklistService({ drafts, rigs }) {
  return {
    /** Returns `{ rig, photos, parentRig, checkedIds }`, or null if the rig is absent or deleted. */
    async getChecklist(rigId) {
      const entry = await rigs.getRig(rigId);
      if (!entry) return null;
      const { rig, photos } = entry;
      const parentEntry = rig.parentRigId && (await rigs.getRig(rig.parentRigId));
      const draft = await drafts.getDraft(getDraftKey(rigId));
      return { rig, photos, parentRig: parentEntry?.rig ?? null, checkedIds: draft?.content.checkedIds ?? [] };
    },

    /** Stores the ids of the components that are tied. */
    saveProgress: (rigId, checkedIds) =>
      checkedIds.length > 0
        ? drafts.saveDraft(getDraftKey(rigId), { checkedIds })
        : drafts.discardDraft(getDraftKey(rigId)),
  };
}
