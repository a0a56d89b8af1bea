import escapeHtml from 'escape-html'
import sharp from 'sharp'
import { drawDocument, DRAWINGS, drawScratches, type DrawingName } from './drawings'

export type Picture = [drawing: DrawingName, colour: string]

const renderJpeg = async (elements: string[], viewBox = '0 0 800 600'): Promise<Blob> => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="750" viewBox="${viewBox}">${elements.join('')}</svg>`
  return new Blob([new Uint8Array(await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer())], {
    type: 'image/jpeg',
  })
}

const drawScene = ([drawing, colour]: Picture): string[] => [
  '<rect width="800" height="600" fill="#d9e6ea"/><rect y="450" width="800" height="150" fill="#bcc8c8"/>',
  '<ellipse cx="400" cy="472" rx="320" ry="14" fill="#00000020"/>',
  ...DRAWINGS[drawing](colour),
]

export const renderItemPhoto = (picture: Picture): Promise<Blob> => renderJpeg(drawScene(picture))

export const renderDamagePhoto = (picture: Picture): Promise<Blob> =>
  renderJpeg([...drawScene(picture), drawScratches()], '200 200 400 300')

export const renderDocumentPhoto = (type: string, holderName: string, expiry: string): Promise<Blob> =>
  renderJpeg([
    '<rect width="800" height="600" fill="#8a7565"/>',
    ...drawDocument(escapeHtml(type.replaceAll('_', ' ').toUpperCase()), escapeHtml(holderName), expiry),
  ])
