export { WeekendScreen as default } from '@/features/weekends/WeekendDetail'
