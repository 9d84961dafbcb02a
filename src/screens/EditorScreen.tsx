import { EditorHeader } from '../components/editor/EditorHeader';
import { PhoneLayout } from '../components/editor/PhoneLayout';
import { EditorSheets } from '../components/editor/sheets/EditorSheets';
import { TabletLayout } from '../components/editor/TabletLayout';
import { useEditorActions } from '../components/editor/useEditorActions';
import { SvgImportSheet } from '../components/svgImport/SvgImportSheet';
import { Screen } from '../components/ui';
import { useFileImport } from '../hooks/useFileImport';
import { useWindowLayout } from '../hooks/useWindowLayout';

export function EditorScreen() {
  const { width, isTablet } = useWindowLayout();
  const fileImport = useFileImport();
  const actions = useEditorActions(fileImport.pickFile);
  const Layout = isTablet ? TabletLayout : PhoneLayout;
  return (
    <Screen
      isScrollable={false}
      maxWidth={width}
      header={<EditorHeader onPreview={actions.showPreview} />}
    >
      <Layout actions={actions} />
      <EditorSheets
        sheetName={actions.sheetName}
        onClose={actions.closeSheet}
      />
      <SvgImportSheet fileImport={fileImport} />
    </Screen>
  );
}
