export { SavedScreen as default } from '@/features/bookmarks/plan/SavedScreen'
