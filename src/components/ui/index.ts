export { AppText } from './AppText';
export { Badge } from './Badge';
export { Button, type ButtonProps } from './Button';
export { Card } from './Card';
export { Checkbox } from './Checkbox';
export { Chip } from './Chip';
export { Dialog } from './Dialog';
export { EmptyState } from './EmptyState';
export { Icon, IconTile, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { ListRow } from './ListRow';
export { Mascot } from './Mascot';
export { NameDialog } from './NameDialog';
export { Notice } from './Notice';
export { NumberField } from './NumberField';
export { OverlayProvider, useIsOverlayOpen } from './OverlayProvider';
export { commitPendingEdit } from './pendingEdit';
export { ProgressBar } from './ProgressBar';
export { Row } from './Row';
export { Screen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
export { SearchField } from './SearchField';
export { SectionHeader } from './SectionHeader';
export { SegmentedControl, type SegmentOption } from './SegmentedControl';
export { Sheet } from './Sheet';
export { SheetFooter } from './SheetFooter';
export { Skeleton } from './Skeleton';
export { Slider } from './Slider';
export { TextField } from './TextField';
export { Toggle } from './Toggle';
export type { Tone } from './tones';
export { Touchable } from './Touchable';
export {
  centerFocusedField,
  useFocusedFieldScroll,
} from './useFocusedFieldScroll';
export { useNameField } from './useNameField';
