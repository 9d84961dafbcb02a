import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import licenses from '../../assets/licenses.json';
import { FONTS } from '../../catalog/fonts';
import { Colors } from '../../theme';
import { AppText, Card, ListRow, Sheet } from '../ui';

const LICENSE_TEXTS: Record<string, string> = licenses;

/** Joins the lines of each paragraph: the files are wrapped at 72 columns, wider than a phone. */
function unwrapText(text: string): string {
  return text
    .replace(/([^\n-]) *\n(?![\n-])/g, '$1 ')
    .replace(/^-+\n/gm, '')
    .replace(/\n{3,}/g, '\n\n');
}

export function LicenseList() {
  const { t } = useTranslation();
  const entries = [
    ...FONTS.map(font => ({
      title: font.family,
      subtitle: t('home.about.fontLicense'),
      text: LICENSE_TEXTS[font.fileName.split('-')[0]],
    })),
    {
      title: t('home.about.artTitle'),
      subtitle: t('home.about.mitLicense'),
      text: licenses.Phosphor,
    },
    {
      title: t('home.about.iconsTitle'),
      subtitle: t('home.about.mitLicense'),
      text: licenses.Ionicons,
    },
  ];
  const [shownEntry, setShownEntry] = useState(entries[0]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card>
      {entries.map(entry => (
        <ListRow
          key={entry.title}
          title={entry.title}
          subtitle={entry.subtitle}
          onPress={() => {
            setShownEntry(entry);
            setIsSheetOpen(true);
          }}
        />
      ))}
      <Sheet
        isOpen={isSheetOpen}
        title={shownEntry.title}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText variant="caption" color={Colors.textSecondary}>
          {unwrapText(shownEntry.text)}
        </AppText>
      </Sheet>
    </Card>
  );
}
