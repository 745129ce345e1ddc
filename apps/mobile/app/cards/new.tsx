export { AddCardScreen as default } from '@/components/card-form/add-card-screen'
