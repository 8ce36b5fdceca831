export { WeekendsScreen as default } from '@/features/weekends/WeekendsScreen'
