export { SeriesFormScreen as default } from '@/features/editor/series/SeriesFormScreen'
