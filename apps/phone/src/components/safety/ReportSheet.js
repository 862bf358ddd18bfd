import { REPORT_TARGETS } from '@teeward/rules/safety/labels';
import { reportFormSchema } from '@teeward/rules/safety/schemas';
import { useToast } from '../../context/ToastContext';
import { Button, Sheet } from '../../design-system';
import useInputId from '../../hooks/useInputId';
import useSchemaForm from '../../hooks/useSchemaForm';
import useApiMutation from '../../hooks/useApiMutation';
import { sendReport } from '../../services/safetyService';
import TextField from '../form/TextField';

/** The report form for `target` (`{ type, id }`), visible while mounted. */
export default function ReportSheet({ target, onClose }) {
  const addId = useInputId();
  const showToast = useToast();
  const form = useSchemaForm(reportFormSchema, { reason: '' });
  const report = useApiMutation(sendReport, {
    form,
    onSuccess: () => { onClose(); showToast("Report sent. We'll look into it."); },
  });
  const submitReport = form.handleSubmit(({ reason }) => report.mutate(addId({
    targetType: target.type, targetId: target.id, reason,
  })));

  return (
    <Sheet title={`Report this ${REPORT_TARGETS[target.type]}`} onClose={onClose}>
      <TextField form={form} name="reason" label="What's wrong?" hint="Only Teeward's admins see your report." multiline />
      <Button requiresNetwork title="Send report" busy={report.isPending} onPress={submitReport} />
    </Sheet>
  );
}
