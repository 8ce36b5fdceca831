import { renderCovers } from './renderCovers'
import { renderIcons } from './renderIcons'
import { renderMapTiles } from './renderMapTiles'

Promise.all([renderCovers(), renderIcons(), renderMapTiles()]).catch((error: unknown) => {
  console.error(error)
  process.exitCode = 1
})
