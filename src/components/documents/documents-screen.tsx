import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { buildExpiryWarning } from '@/components/documents/document';
import { DocumentSlots } from '@/components/documents/document-slots';
import { QueryState } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useDocumentSlots } from '@/queries/use-documents';

export function DocumentsScreen() {
  const query = useDocumentSlots();
  return (
    <Screen title="Documents" query={query}>
      <QueryState query={query} subject="your documents" skeleton={<SkeletonRows count={4} />}>
        {(slots) => (
          <ScrollContent query={query}>
            {slots.map(({ type, governingDocument }) => {
              const warning = governingDocument && buildExpiryWarning(governingDocument);
              return warning && <Banner key={type} {...warning} />;
            })}
            <DocumentSlots types={['passport', 'visa', 'emirates_id', 'contract']} />
            <Section title="Asked for something else?">
              <DocumentSlots types={['other']} />
            </Section>
            <Banner
              tone="neutral"
              icon={ShieldCheck}
              message="Your community team sees these only while you have a lease or application."
            />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
