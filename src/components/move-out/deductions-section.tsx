import { yupResolver } from '@hookform/resolvers/yup';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import type { SettlementLine } from '@/api/generated';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { RoundButton } from '@/components/ui/round-button';
import { Section } from '@/components/ui/section';
import type { SheetControls } from '@/components/ui/sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { formatAmount } from '@/utils/numbers';
import { buildAmountSchema, buildTextSchema, toFils } from '@/utils/validation';

const MAX_DEDUCTION_COUNT = 20;

const schema = object({
  description: buildTextSchema({ max: 100, requiredMessage: 'Say what this is for.' }),
  amount: buildAmountSchema(),
});

interface DeductionsSectionProps {
  deductions: SettlementLine[];
  onChange: (deductions: SettlementLine[]) => void;
}

export function DeductionsSection({ deductions, onChange }: DeductionsSectionProps) {
  const sheet = useDisclosure();
  return (
    <Section title="Deductions">
      {deductions.length > 0 && (
        <CardList>
          {deductions.map((deduction, index) => (
            <ListRow
              key={index}
              title={deduction.description}
              subtitle={formatAmount(deduction.amount)}
              trailing={
                <RoundButton
                  icon={Trash}
                  label={`Remove ${deduction.description}`}
                  onPress={() => onChange(deductions.filter((other) => other !== deduction))}
                />
              }
            />
          ))}
        </CardList>
      )}
      {deductions.length < MAX_DEDUCTION_COUNT && (
        <Button label="Add a deduction" icon={Plus} variant="secondary" onPress={sheet.open} />
      )}
      <DeductionSheet
        {...sheet.sheetProps}
        onAdd={(deduction) => onChange([...deductions, deduction])}
      />
    </Section>
  );
}

function DeductionSheet({
  onAdd,
  ...sheetProps
}: SheetControls & { onAdd: (deduction: SettlementLine) => void }) {
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { description: '', amount: '' },
  });
  const submission = useFormSubmit(form, async ({ description, amount }) => {
    onAdd({ description, amount: toFils(amount) });
    sheetProps.onClose();
    form.reset();
  });

  return (
    <FormSheet
      {...sheetProps}
      title="Add a deduction"
      subtitle="Such as damage or an early-exit fee. The resident sees every line."
      submission={submission}
      submitLabel="Add"
    >
      <TextField
        control={form.control}
        name="description"
        label="What is it for?"
        onNext={() => form.setFocus('amount')}
      />
      <TextField
        control={form.control}
        name="amount"
        label="Amount (AED)"
        inputMode="decimal"
        autoComplete="off"
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
