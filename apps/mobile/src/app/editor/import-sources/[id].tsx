export { SourceFormScreen as default } from '@/features/imports/sources/SourceFormScreen'
