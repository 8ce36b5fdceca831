export { GuidesScreen as default } from '@/features/guides/GuidesScreen'
