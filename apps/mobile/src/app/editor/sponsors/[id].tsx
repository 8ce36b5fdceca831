export { SponsorFormScreen as default } from '@/features/editor/sponsors/SponsorFormScreen'
