export { EventScreen as default } from '@/features/events/EventDetail'
