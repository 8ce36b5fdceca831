export { WeekendFormScreen as default } from '@/features/editor/weekends/WeekendFormScreen'
