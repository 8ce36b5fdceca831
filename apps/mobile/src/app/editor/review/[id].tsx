export { ReviewItemScreen as default } from '@/features/review/detail/ReviewItemScreen'
