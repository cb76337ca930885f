import type { SampleMembers } from "@dev/samples/members";

export interface SamplePost {
  by: keyof SampleMembers;
  /** "{guide}" stands for the link to the first topic. */
  says: string;
  /** The position of the post that it quotes. */
  quotes?: number;
  likes?: number;
  /** Seeds of drawn pictures. */
  photos?: number[];
}

export interface SampleTopic {
  categoryId: number;
  title: string;
  pinned?: boolean;
  hoursAgo: [firstPost: number, lastPost: number];
  posts: [SamplePost, ...SamplePost[]];
}

const [FREEDIVING, SPEARFISHING, PHOTOGRAPHY, SAFETY, GEAR, CONDITIONS, BUDDIES, GENERAL] = [
  1, 2, 3, 4, 5, 6, 7, 8,
];

/** Made-up conversations between the sample members. */
export const SAMPLE_TOPICS: SampleTopic[] = [
  {
    categoryId: SAFETY,
    title: "Yeni başlayanlar için beş temel kural",
    pinned: true,
    hoursAgo: [820, 96],
    posts: [
      {
        by: "ece",
        likes: 7,
        says: "Kursta ilk gün anlattıklarımın özeti:\n\n1. **Asla yalnız dalma.** Biri dipteyken diğeri yüzeyde onu izler.\n2. Hiperventilasyon yapma.\n3. Yüzeyde, dalış sürenin en az üç katı kadar dinlen.\n4. Badini çıktıktan sonra *30 saniye* daha izle.\n5. Şamandırasız suya girme.\n\nHiçbir yazı eğitimin yerini tutmaz.",
      },
      {
        by: "mert",
        quotes: 0,
        says: "Dördüncü maddeyi bilmiyordum. Yüzeye çıkınca tehlike geçti sanıyordum.",
      },
      {
        by: "ece",
        likes: 5,
        says: "Bayılmaların çoğu son metrelerde ya da yüzeyde olur. Aldığın nefesin beyne ulaşması zaman alıyor.",
      },
      { by: "deniz", likes: 3, says: "Bir ek: karada da biri nerede olduğunu ve kaçta çıkacağını bilsin." },
    ],
  },
  {
    categoryId: GENERAL,
    title: "Hoş geldin! Kendini burada tanıt",
    pinned: true,
    hoursAgo: [900, 400],
    posts: [
      {
        by: "moderator",
        likes: 4,
        says: "Nerede dalıyorsun, ne zamandır suyun içindesin? (Bu forumdaki konular örnektir.)",
      },
      {
        by: "kaan",
        likes: 2,
        says: "İzmir'den Kaan. On iki yıldır dalıyorum, kışları atölyede zıpkın yapıyorum.",
      },
      {
        by: "sam",
        likes: 5,
        says: "Merhaba! I am Sam, in Fethiye for the winter. My Turkish is shallower than my dives.",
      },
    ],
  },
  {
    categoryId: GEAR,
    title: "Kış için 5 mm mi, 7 mm mi?",
    hoursAgo: [500, 310],
    posts: [
      { by: "mert", says: "Saros'ta kışın da dalmak istiyorum. Tek elbise alabileceğim, hangisi olsun?" },
      {
        by: "kaan",
        likes: 4,
        says: "Kuzey Ege için önerim:\n- Üst **7 mm**, içi açık hücre\n- Alt **5 mm**\n- 5 mm çorap, 3 mm eldiven",
      },
      {
        by: "ece",
        quotes: 1,
        likes: 3,
        says: "Elbise değişince ağırlığını sığ suda baştan ayarla. Nefes verdiğinde yüzeyde batmamalısın.",
      },
    ],
  },
  {
    categoryId: SPEARFISHING,
    title: "Bugün bir orfozla bakıştık",
    hoursAgo: [270, 200],
    posts: [
      {
        by: "deniz",
        likes: 6,
        photos: [21],
        says: "Taşın önünde öylece duruyordu. Koruma altında, zıpkını indirip sadece izledim. Günün en güzel anıydı.",
      },
      { by: "ışıl", likes: 2, says: "Yerini kimseye söyleme, bana bile. Büyüsün orada." },
    ],
  },
  {
    categoryId: CONDITIONS,
    title: "Winter visibility around Fethiye",
    hoursAgo: [150, 52],
    posts: [
      {
        by: "sam",
        likes: 3,
        photos: [22],
        says: "About **25 m** of visibility this week, and 18 °C at the surface. Does it stay this good until spring?",
      },
      {
        by: "deniz",
        likes: 1,
        says: "Mostly. After heavy rain give it three days, and stay ashore when the *lodos* blows.",
      },
      { by: "sam", quotes: 1, says: "New word learned. Teşekkürler!" },
    ],
  },
  {
    categoryId: GEAR,
    title: "Are carbon fins worth it for a beginner?",
    hoursAgo: [130, 110],
    posts: [
      { by: "sam", says: "A friend is starting out and wants to buy once. Carbon, fibreglass or plastic?" },
      {
        by: "kaan",
        likes: 2,
        says: "Plastic for the first season. A foot pocket that fits matters more than the blade.",
      },
    ],
  },
  {
    categoryId: FREEDIVING,
    title: "12 metrede eşitleme takılıyor, Frenzel'e nasıl geçtiniz?",
    hoursAgo: [75, 21],
    posts: [
      {
        by: "mert",
        likes: 1,
        says: "Ayak aşağı sorun yok ama baş aşağı inerken 12 metrede kulaklarım açılmıyor.",
      },
      {
        by: "ece",
        likes: 5,
        says: "Büyük ihtimalle Valsalva yapıyorsun. Karada elini karnına koy: eşitlerken karnın kasılmamalı.\n\n**Açılmıyorsa zorlama, geri dön.** Ağrı varsa bir KBB hekimine görün.",
      },
      {
        by: "ışıl",
        likes: 2,
        says: "Ben ayna karşısında günde beş dakika çalışarak üç haftada oturttum. Sabır!",
      },
    ],
  },
  {
    categoryId: SPEARFISHING,
    title: "Köpükte levrek: agaşonda nelere dikkat ediyorsunuz?",
    hoursAgo: [48, 6],
    posts: [
      {
        by: "kaan",
        likes: 3,
        says: "İzmir'de su soğudu, levreği sığda görmeye başladım ama menzile sokamıyorum.",
      },
      {
        by: "deniz",
        likes: 4,
        says: "Kaş'ta işime yarayanlar:\n- Güneşi arkana al\n- Dalmadan önce şnorkeli ağzından çıkar\n- Zıpkınla balığı takip etme, önüne gelmesini bekle",
      },
      {
        by: "moderator",
        likes: 2,
        says: "Çıkmadan önce güncel tebliğdeki boy ve miktar sınırlarına bakmayı unutmayın.",
      },
      { by: "kaan", quotes: 1, says: "Üçüncüsü tam benim hatam. Hafta sonu deneyip yazarım." },
    ],
  },
  {
    categoryId: PHOTOGRAPHY,
    title: "Kış ışığında, tek nefeste üç kare",
    hoursAgo: [9, 2],
    posts: [
      {
        by: "ışıl",
        likes: 7,
        photos: [23, 24, 25],
        says: "Hepsi 6–8 metrede, flaşsız. Kışın güneş alçakta olduğu için hüzmeler çok daha belirgin.",
      },
      {
        by: "sam",
        likes: 1,
        says: "The second one is beautiful. What shutter speed keeps the rays so sharp?",
      },
      { by: "ışıl", quotes: 1, likes: 2, says: "1/250 or faster, and a calm surface." },
    ],
  },
  {
    categoryId: BUDDIES,
    title: "Cumartesi Saros'ta badi arıyorum",
    hoursAgo: [4, 0.4],
    posts: [
      {
        by: "mert",
        says: "Sabah 9 gibi, en fazla 10 metre, sakin bir antrenman. Arabada iki kişilik yer var.",
      },
      {
        by: "ece",
        likes: 2,
        says: "Ben gelirim, kurtarma da çalışırız. Gelmeden şunu bir daha oku:\n{guide}",
      },
    ],
  },
];
