import { MAX_DOCUMENT_COUNT } from '../../api/documents';
import type { Home } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { useDocumentOpener } from '../../components/homes/useDocumentOpener';
import { Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { Text } from '../../components/Text';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useServices } from '../../contexts/ServicesContext';
import { useSheets } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';
import { joinDetails } from '../../utils/text';
import {
  DeleteDocumentSheet,
  EditDocumentSheet,
  UploadDocumentSheet,
  type HomeDocument,
} from './DocumentSheets';

const SUGGESTED_DOCUMENTS = [
  {
    title: 'Energy Performance Certificate',
    subtitle: 'In Scotland, add your Home Report',
    pattern: /\bEPC\b|energy|home report/i,
  },
  {
    title: 'Title plan',
    subtitle: 'Shows buyers your boundaries',
    pattern: /title/i,
  },
  {
    title: 'Guarantees',
    subtitle: 'Boiler, windows, roof or damp work',
    pattern: /guarantee|warrant/i,
  },
];

export function DocumentsEditor({ home }: { home: Home }) {
  const { documentPicker } = useServices();
  const { openSheet } = useSheets();
  const { showFailure } = useToasts();
  const { openDocument, openingId } = useDocumentOpener();
  const suggestions = SUGGESTED_DOCUMENTS.filter(
    ({ pattern }) => !home.documents.some(({ title }) => pattern.test(title)),
  );

  function pickDocument(title?: string) {
    if (home.documents.length >= MAX_DOCUMENT_COUNT) {
      showFailure(ERROR_MESSAGES.document_limit);
      return;
    }
    documentPicker.pickPdf().then(
      file => {
        if (file) {
          openSheet(
            <UploadDocumentSheet
              homeId={home.id}
              file={file}
              title={title ?? file.name.replace(/\.pdf$/i, '')}
            />,
          );
        }
      },
      () => showFailure("We couldn't read that file. Please try again."),
    );
  }

  function openMenu(homeDocument: HomeDocument) {
    const items: MenuItem[] = [
      {
        title: 'Open',
        icon: 'open-in-new',
        onSelect: () => openDocument(homeDocument.id),
      },
      {
        title: 'Rename or change who sees it',
        icon: 'pencil-outline',
        sheet: <EditDocumentSheet homeDocument={homeDocument} />,
      },
      {
        title: 'Delete',
        icon: 'trash-can-outline',
        tone: 'error',
        sheet: <DeleteDocumentSheet homeDocument={homeDocument} />,
      },
    ];
    openSheet(<MenuSheet title={homeDocument.title} items={items} />);
  }

  return (
    <>
      <Section
        title="Keep the paperwork ready"
        trailing={`${home.documents.length} of ${MAX_DOCUMENT_COUNT}`}
      >
        <Stack>
          <Text color="textMuted">
            PDFs of up to 20 MB. They stay private to you and your agent unless
            you share them.
          </Text>
          {home.documents.map((homeDocument, index) => (
            <ListRow
              key={homeDocument.id}
              icon="file-document-outline"
              title={homeDocument.title}
              subtitle={joinDetails(
                homeDocument.visibleTo === 'viewers'
                  ? 'Shared with viewers'
                  : 'Private',
                openingId === homeDocument.id && 'Opening…',
              )}
              hasDivider={index < home.documents.length - 1}
              onPress={() => openMenu(homeDocument)}
            />
          ))}
        </Stack>
        <Button
          tone="success"
          icon="plus"
          label="Add a document"
          onPress={() => pickDocument()}
        />
      </Section>
      {suggestions.length > 0 && (
        <Section isList title="Buyers usually ask for">
          {suggestions.map(({ title, subtitle }, index) => (
            <ListRow
              key={title}
              icon="file-plus-outline"
              tone="secondary"
              title={title}
              subtitle={subtitle}
              hasDivider={index < suggestions.length - 1}
              onPress={() => pickDocument(title)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
