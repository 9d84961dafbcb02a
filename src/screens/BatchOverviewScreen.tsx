import { BatchOverview } from '../components/batch/BatchOverview';
import { useAppSelector } from '../hooks/store';
import { selectBatch } from '../store/slices/batchSlice';

export function BatchOverviewScreen() {
  const batch = useAppSelector(selectBatch);
  return batch && <BatchOverview batch={batch} />;
}
