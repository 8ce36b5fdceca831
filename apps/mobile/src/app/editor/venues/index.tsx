export { VenueListScreen as default } from '@/features/editor/venues/VenueListScreen'
