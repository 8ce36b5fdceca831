export { EventListScreen as default } from '@/features/editor/events/EventListScreen'
