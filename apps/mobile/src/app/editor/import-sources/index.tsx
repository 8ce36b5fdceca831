export { SourceListScreen as default } from '@/features/imports/sources/SourceListScreen'
