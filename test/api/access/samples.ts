/** Anybody may call these, and no others. */
export const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /reset',
  'POST /reset',
  'POST /auth/sign-up',
  'POST /auth/sign-in',
  'POST /auth/code',
  'POST /auth/code/sign-in',
  'POST /auth/reset',
];

/** These answer as if an id had not been given, where all others refuse it. */
export const PASSING_OVER = ['POST /rooms/catch-up'];

const NO_IDS = {};
const question = { id: '<question>' };
const device = { id: '<device>' };
const inRoom = { roomId: '<room>' };
const page = { ...question, section: 'hint', size: 'M', page: 1 };
const note = { courseId: '<course>', text: 'Changed', useForExplanations: false, updatedAt: 2 };
const readings = { batteryPct: 5, wifiRssi: -80, temperatureC: 20 };
const claimed = (params = {}, body?: object) => ({
  params: { claimId: '<claim>', ...params },
  body,
});

/**
 * An input for each route and write. Each id in it names a kind of belongings.ts:
 * `<kind>` for a record that has to be the caller's, `<new kind>` for the id of one that is being
 * made, and `<any kind>` where each account has ids of its own, so that two may use the same.
 */
export const SAMPLES: Record<string, object> = {
  'GET /metrics': NO_IDS,
  'GET /socket': NO_IDS,
  'POST /sync': { body: { writes: [{ id: '<any write>', type: 'profile.edit', args: {} }] } },
  'POST /auth/sign-out': NO_IDS,
  'POST /account/delete': NO_IDS,
  'GET /account/export': NO_IDS,
  'profile.edit': NO_IDS,

  'PUT /uploads/:id': { params: { id: '<any upload>' }, withPhoto: true },
  'GET /q/:userId/:file': { params: { userId: '<account>', file: '<question>.jpg' } },
  'question.create': {
    id: '<new question>',
    courseId: '<course>',
    typedText: 'Why?',
    hasPhoto: false,
    createdAt: 1,
  },
  'question.edit': { ...question, courseId: '<course>', typedText: 'Changed' },
  'question.delete': question,
  'POST /questions/:id/explain': { params: question, body: { style: 'hint' } },
  'DELETE /questions/:id/explain': { params: question },
  'review.log': { questionId: '<question>', event: 'hint', at: 1 },

  'course.create': { id: '<new course>', name: 'Art', color: 'blue', createdAt: 1 },
  'course.edit': { id: '<course>', name: 'Changed' },
  'course.delete': { id: '<course>' },
  'GET /courses/:id/sheet': { params: { id: '<course>' } },
  'note.create': { ...note, id: '<new note>' },
  'note.edit': { ...note, id: '<note>', baseText: 'Use SI' },
  'note.use': { id: '<note>', useForExplanations: false },
  'note.delete': { id: '<note>' },
  'word.add': { id: '<new word>', word: 'vertex' },
  'word.use': NO_IDS,
  'word.delete': NO_IDS,

  'POST /rooms': { body: { id: '<new room>', name: 'Art' } },
  'POST /rooms/join': NO_IDS,
  'POST /rooms/catch-up': { body: { rooms: [{ id: '<room>', read: 1 }] } },
  'POST /rooms/:roomId/leave': { params: inRoom },
  'POST /rooms/:roomId/code': { params: inRoom },
  'DELETE /rooms/:roomId/members/:memberId': { params: { ...inRoom, memberId: '<classmate>' } },
  'GET /rooms/:roomId/messages': { params: inRoom },
  'GET /m/:roomId/:file': { params: { ...inRoom, file: '<message>_dev.png' } },
  'message.send': { ...inRoom, id: '<new message>', text: 'Hello', hasPhoto: false, sentAt: 1 },
  'message.delete': { ...inRoom, id: '<message>' },
  'message.report': { ...inRoom, id: '<reply>', reason: 'spam' },
  'person.block': { id: '<classmate>', name: 'Classmate' },
  'person.unblock': { id: '<blocked>' },

  'POST /cards/redeem': NO_IDS,
  'POST /cards/:id/use': { params: { id: '<card>' } },
  'POST /devices/link': NO_IDS,
  'PATCH /devices/:id': { params: device, body: { name: 'Changed' } },
  'DELETE /devices/:id': { params: device },
  'PUT /devices/:id/pin': { params: device, body: { newPin: '1234' } },
  'PUT /questions/:id/text-size': { params: question, body: { size: 'S' } },
  'GET /questions/:id/pages/:section/:size/:page': { params: page },

  'POST /devices/:id/status': { params: device, body: readings },
  'POST /devices/:id/claim-code': { params: device, body: readings },
  'POST /claims/:claimId/pin-check': claimed({}, { pin: '1234' }),
  'PUT /claims/:claimId/uploads/:id': { ...claimed({ id: '<any upload>' }), withPhoto: true },
  'GET /claims/:claimId/allowance': claimed(),
  'GET /claims/:claimId/questions': claimed(),
  'PUT /claims/:claimId/questions/:id': claimed({ id: '<new question>' }, { typedText: 'Why?' }),
  'POST /claims/:claimId/questions/:id/explain': claimed(question, {}),
  'GET /claims/:claimId/questions/:id/answer': claimed(question),
  'GET /claims/:claimId/questions/:id/pages/:section/:size/:page': claimed(page),
  'POST /claims/:claimId/questions/:id/size-applied': claimed(question, { number: 1 }),
  'GET /claims/:claimId/words': claimed(),
  'PUT /claims/:claimId/word-uses/:id': claimed({ id: '<any write>' }, { word: 'mole' }),
  'GET /claims/:claimId/rooms': claimed(),
  'GET /claims/:claimId/rooms/:roomId/messages': claimed(inRoom),
  'PUT /claims/:claimId/rooms/:roomId/messages/:id': claimed(
    { ...inRoom, id: '<new message>' },
    { text: 'Hello' },
  ),
  'GET /claims/:claimId/rooms/:roomId/messages/:id/photo': claimed({ ...inRoom, id: '<message>' }),
};
