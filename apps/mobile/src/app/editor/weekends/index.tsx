export { WeekendListScreen as default } from '@/features/editor/weekends/WeekendListScreen'
