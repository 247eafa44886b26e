import { Notice } from './Notice';

/** The fixed caption that accompanies every summary of the angler's results. */
export function PatternsCaption({ style }) {
  return (
    <Notice
      message="These summaries come from your own entries. They do not predict conditions or guarantee catches."
      style={style}
    />
  );
}
