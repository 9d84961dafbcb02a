import type { SvgObject } from '../../../schemas/designObject';
import { useEdit } from '../../hooks/useEdit';
import { changeSvgOperations } from '../../store/svgImport/importThunks';
import { SvgColorList } from './SvgColorList';

/** The editor's rows for a selected SVG. */
export function SvgColorsPanel({ object }: { object: SvgObject }) {
  const runEdit = useEdit();
  return (
    <SvgColorList
      object={object}
      onChange={changes => runEdit(changeSvgOperations(object, changes))}
    />
  );
}
