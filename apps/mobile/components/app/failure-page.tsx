import { ErrorState } from '@/components/ui/error-state'
import { Page, ScrollBody } from '@/components/ui/screen'

interface Props {
  title: string
  error: unknown
  onRetry: () => unknown
}

/** In place of the whole app, so it leans on neither the router nor the store. */
export function FailurePage(props: Props) {
  return (
    <Page>
      <ScrollBody>
        <ErrorState level={1} {...props} />
      </ScrollBody>
    </Page>
  )
}
