import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatRecordCounts } from '../../domain/recordCounts';
import { formatCount } from '../../domain/text';

const TITLE = 'Backup restored';

/** @param {{ result: { restoredCounts: object, missingPhotoCount: number } }} props the outcome of a restore */
export function RestoreResultNotice({ result: { restoredCounts, missingPhotoCount } }) {
  useAnnouncement(TITLE);
  const countsText = formatRecordCounts(restoredCounts);
  const isPhotoMissing = missingPhotoCount > 0;
  const sentences = [
    countsText ? `Restored ${countsText}.` : 'No rig or session needed to change.',
    isPhotoMissing && `The image of ${formatCount(missingPhotoCount, 'photo')} is missing or damaged in this backup.`,
  ];
  return (
    <Notice tone={isPhotoMissing ? 'warning' : 'success'} title={TITLE} message={sentences.filter(Boolean).join(' ')} />
  );
}
