import { cn } from 'heroui-native/utils';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { FormScroll, OnKeyboard } from '@/components/Keyboard';
import { Headline, Title } from '@/components/Text';
import { useCramped } from '@/lib/useCramped';

const COLUMN = 'w-full max-w-[560px] self-center';

export interface PageProps {
  title: string;
  onBack?: () => void;
  /** Beneath the title. */
  mark?: ReactNode;
  /** Round buttons at the right of the header. */
  actions?: ReactNode;
  /** One line that stays beneath the header. */
  strip?: ReactNode;
  /** Stays above the footer, where it moves neither the content nor the main action. */
  banner?: ReactNode;
  /** The main action. It stays in view, above the keyboard too, unless the text is very large. */
  footer?: ReactNode;
  /** False for a page that is one list, which then does its own scrolling and padding. */
  scroll?: boolean;
  /** The tab bar lies beneath, and keeps the page clear of the home bar. */
  overTabs?: boolean;
  children?: ReactNode;
}

function Header({ title, onBack, mark, actions }: PageProps): ReactNode {
  const Heading = onBack ? Title : Headline;
  return (
    <View className="rounded-b-3xl bg-surface px-safe pt-safe shadow-surface">
      <View className={cn(COLUMN, 'min-h-18 flex-row items-center gap-2 px-4 py-2')}>
        {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
        <View className="flex-1 pl-1">
          <Heading
            role="heading"
            maxFontSizeMultiplier={1.2}
            className={onBack ? 'web:text-[min(1.25rem,24px)]' : 'web:text-[30px]'}
          >
            {title}
          </Heading>
          {mark}
        </View>
        {actions}
      </View>
    </View>
  );
}

/** The frame of every page. Once signed in, use `Screen`, which fills in the header. */
export function Page(props: PageProps): ReactNode {
  const { strip, banner, footer, scroll = true, overTabs, children } = props;
  const [footerHeight, setFooterHeight] = useState(0);
  const cramped = useCramped();
  const pinned = Boolean(footer) && !(cramped && scroll);
  return (
    <View className="flex-1 bg-background">
      <Header {...props} />
      {strip}
      <View className="flex-1 px-safe">
        {scroll ? (
          <FormScroll footerHeight={footerHeight} contentContainerStyle={{ flexGrow: 1 }}>
            <View
              className={cn(COLUMN, 'grow gap-4 p-4', !pinned && !overTabs && 'pb-safe-offset-6')}
            >
              {children}
              {footer && !pinned && <View className="mt-auto gap-3">{footer}</View>}
            </View>
          </FormScroll>
        ) : (
          <View className={cn(COLUMN, 'flex-1')}>{children}</View>
        )}
      </View>
      <OnKeyboard>
        <View
          className="bg-background px-safe"
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {(banner || pinned) && (
            <View className={cn(COLUMN, 'gap-3 px-4 pt-3', overTabs ? 'pb-3' : 'pb-safe-offset-4')}>
              {banner}
              {pinned && footer}
            </View>
          )}
        </View>
      </OnKeyboard>
    </View>
  );
}
