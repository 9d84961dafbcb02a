import { PreviewContent } from '../components/preview/PreviewContent';
import { useAppSelector } from '../hooks/store';
import { selectPreviewSubject } from '../store/slices/previewSlice';

export function PreviewScreen() {
  const subject = useAppSelector(selectPreviewSubject);
  return subject && <PreviewContent subject={subject} />;
}
