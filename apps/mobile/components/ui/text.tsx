import { Text as NativeText, type TextProps } from 'react-native'
import { cn } from '@/lib/cn'

const VARIANTS = {
  display: 'font-serif text-[28px] leading-[34px]',
  title: 'font-serif text-[20px] leading-[26px]',
  heading: 'font-serif text-[17px] leading-[24px]',
  name: 'font-serif text-[14px] leading-[18px]',
  statement: 'font-serif-italic text-[19px] leading-[27px]',
  body: 'font-sans text-[16px] leading-[23px]',
  muted: 'font-sans text-[16px] leading-[23px] text-muted-foreground',
  label: 'font-sans-medium text-[14px] leading-[20px]',
  caption: 'font-sans text-[13px] leading-[18px] text-muted-foreground',
}
type Variant = keyof typeof VARIANTS

const HEADING_LEVELS: Partial<Record<Variant, number>> = {
  display: 1,
  title: 1,
  heading: 2,
}

interface Props extends TextProps {
  variant?: Variant
  /** `display`, `title` and `heading` are headings already. Null makes one plain text. */
  level?: number | null
}

export function Text({
  variant = 'body',
  level = HEADING_LEVELS[variant],
  className,
  ...props
}: Props) {
  return (
    <NativeText
      {...(level ? { role: 'heading', 'aria-level': level } : null)}
      className={cn('text-foreground', VARIANTS[variant], className)}
      {...props}
    />
  )
}
