export { SponsorListScreen as default } from '@/features/editor/sponsors/SponsorListScreen'
