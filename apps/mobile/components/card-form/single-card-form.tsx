import type { Href } from 'expo-router'
import type { ReactNode } from 'react'
import { CardPicture } from '@/components/deck/card-picture'
import { Button } from '@/components/ui/button'
import { useLeaveGuard } from '@/components/ui/leave-guard'
import { Notice } from '@/components/ui/notice'
import { ScrollScreen } from '@/components/ui/screen'
import type { Card } from '@/data/card-reads'
import { type SingleCardOptions, useSingleCard } from '@/hooks/use-single-card'
import { CardFields } from './card-fields'
import { DeleteCard } from './delete-card'
import { PickedPreview, PictureField, PictureInvitation } from './picture-field'
import { PictureNotices } from './picture-notices'

interface Props<Saved> extends Omit<SingleCardOptions<Saved>, 'formId'> {
  title: string
  backTo?: Href
  /** The card being edited. */
  card?: Card
  /** Stands above the form. */
  children?: ReactNode
}

export function SingleCardForm<Saved>({
  title,
  backTo,
  card,
  children,
  ...options
}: Props<Saved>) {
  const { form } = options
  const { picture, sources, save } = useSingleCard({
    ...options,
    formId: card?.id ?? null,
    onSaved: (saved): void => guard.leave(() => options.onSaved(saved)),
  })
  const guard = useLeaveGuard(form.changed || picture !== undefined)

  return (
    <ScrollScreen
      title={title}
      backTo={backTo}
      action={card && <DeleteCard card={card} leave={guard.leave} />}
      footer={
        <>
          {save.error !== sources.error && (
            <Notice tone="error" message={save.error} />
          )}
          <Button label="Save" busy={save.busy} onPress={() => save.run()} />
        </>
      }
    >
      {children}
      <CardFields
        control={form.control}
        onSubmit={save.run}
        picture={
          picture || card ? (
            <PictureField sources={sources} facts={picture ?? card?.image}>
              {picture ? (
                <PickedPreview file={picture.file} />
              ) : (
                card && <CardPicture card={card} from="original" />
              )}
            </PictureField>
          ) : (
            <PictureInvitation sources={sources} />
          )
        }
        notices={
          <PictureNotices
            sources={sources}
            picture={picture}
            exceptCardId={card?.id}
            saving={save.busy}
          />
        }
      />
      {guard.dialog}
    </ScrollScreen>
  )
}
