import { memo } from 'react';
import { EditorHeader } from '../components/editor/EditorHeader';
import { PhoneLayout } from '../components/editor/PhoneLayout';
import { EditorSheets } from '../components/editor/sheets/EditorSheets';
import { TabletLayout } from '../components/editor/TabletLayout';
import { useEditorActions } from '../components/editor/useEditorActions';
import { SvgImportSheet } from '../components/svgImport/SvgImportSheet';
import { Screen } from '../components/ui';
import { useFileImport } from '../hooks/useFileImport';
import { useWindowLayout } from '../hooks/useWindowLayout';

/** Memoised, so that an import's progress renders only its sheet. */
const Editor = memo(({ onImport }: { onImport(): void }) => {
  const { width, isTablet } = useWindowLayout();
  const actions = useEditorActions(onImport);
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
    </Screen>
  );
});

export function EditorScreen() {
  const fileImport = useFileImport();
  return (
    <>
      <Editor onImport={fileImport.pickFile} />
      <SvgImportSheet fileImport={fileImport} />
    </>
  );
}
