import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { ListRow, ListSection } from '@/components/List';

export function NoticePoints(): ReactNode {
  return (
    <ListSection>
      <ListRow
        icon={Info}
        title="No medical advice"
        detail="This app gives no medical diagnosis or advice."
      />
      <ListRow
        icon={Stethoscope}
        title="Consult a professional"
        detail="Consult a qualified health professional before you start."
      />
      <ListRow
        icon={OctagonAlert}
        tone="warning"
        title="When to stop"
        detail="Stop using insulin delivery at once if severe low or high glucose persists, and contact a professional."
      />
      <ListRow
        icon={BookOpen}
        title="Your responsibility"
        detail="Interpreting the information in this app is your own responsibility."
      />
    </ListSection>
  );
}
