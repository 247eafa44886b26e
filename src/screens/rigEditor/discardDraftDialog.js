/** The options of showDialog for the question before a rig draft is discarded. It resolves to true on confirmation. */
export const DISCARD_DRAFT_DIALOG = {
  title: 'Discard this draft?',
  message: 'Everything that you haven’t saved will be lost.',
  actions: [
    { label: 'Discard draft', value: true, variant: 'danger' },
    { label: 'Keep draft', value: false },
  ],
};
