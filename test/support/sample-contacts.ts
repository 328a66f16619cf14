export const NINO = {
  id: '6f1f0c1e-3b0a-4a53-9d55-0c6f4a1b7a01',
  name: 'Nino',
  phoneE164: '+995555123456',
  lang: 'en',
  isPrimary: true,
};
export const MUM = {
  id: '6f1f0c1e-3b0a-4a53-9d55-0c6f4a1b7a02',
  name: 'Mum',
  phoneE164: '+447700900123',
  lang: 'ru',
  isPrimary: false,
};
