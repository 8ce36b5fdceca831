export { VenueFormScreen as default } from '@/features/editor/venues/VenueFormScreen'
