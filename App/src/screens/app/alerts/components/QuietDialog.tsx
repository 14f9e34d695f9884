import { useState, type ReactNode } from 'react';
import { Segmented } from '@/components/fields/Segmented';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';

interface QuietDialogProps<Hours> {
  title: string;
  message: string;
  /** The first word of the button, as in "Pause for 4 hours". */
  verb: string;
  choices: readonly [Hours, ...Hours[]];
  onChoose: (hours: Hours) => void;
  onClose: () => void;
}

/** Asks for how long alarms are to stay quiet. */
export function QuietDialog<Hours extends number>(props: QuietDialogProps<Hours>): ReactNode {
  const { verb, choices, onChoose, onClose, ...words } = props;
  const [hours, setHours] = useState(choices[0]);
  const options = choices.map((value) => ({ value, label: `${value} h` }));
  return (
    <ConfirmDialog
      open
      {...words}
      confirmLabel={`${verb} for ${hours} ${hours === 1 ? 'hour' : 'hours'}`}
      onConfirm={() => {
        onChoose(hours);
        onClose();
      }}
      onCancel={onClose}
    >
      <Segmented label="How long" hideLabel options={options} value={hours} onChange={setHours} />
    </ConfirmDialog>
  );
}
