/**
 * @file The words of a routine conversation about sleep, besides the terms of its topics. Spelling
 * correction leaves them unchanged. Add no word that can describe a symptom or a danger.
 */

import type { Locale } from '../../../account/locale';

export const ROUTINE_WORDS: Record<Locale, string> = {
  en: `
    about absolutely accurate across actual* adult* affect* after afternoon again age ago agree
    all almost along already alright also always amazing and annoy* another answer* anxiety
    anxious any anyway apolog* appreciat* approx* are around ask asked asking assume ate avg
    aware awesome back bad badly barely based beach been beer* before being believe best better
    between big bit book books both breakfast brilliant bunch busy but calculat* came camping can
    cancel certain* chang* charged check* cheers chocolate class classes close coffees come
    commut* compute* confusing convinced correct couch could count* curious cycling date day days
    deadline* decent decid* definit* dessert detail* determin* did didnt diet dinner dip dipped
    dips disagree does doing done dont doubt down doze dozed drink drinking drinks drop dropped
    drops during each earlier early easy eating effect elevated else end enjoy* entire even
    evening ever every exact* excellent exercis* expect* explain fair far fast faster fasting
    feel feeling felt few fewer figure final* fine first five food for forget forgot four friday
    from full fun gave get getting give glad glass glasses goes going good got great guess gym
    had half happen* happy has have having healthy heard hello help helps here hey high higher
    highest hiking hmm holiday home honest* hour how hows idea ideal impact* incorrect instead
    interest* into its job jog jogging journal* just keep kidding kind know last late later
    latest least less level* lie light like likely little long longer longest look looked looks
    lot lovely low lower lowest lucky lunch made main make making many max maximum may maybe meal
    mean means meant meditat* meeting* mess might min mine minimum mins minute monday more
    morning most mostly much near need never new next nice nope normal not noted notice* number*
    obvious* off office often okay old older once one only other out over overall part per
    percent* perfect perhaps period* phone pilates please pls plz podcast* poor poorly portion
    possibl* prefer pretty probabl* promise proper* put question quick* quite range rarely rate
    rates rather ratio read reading really reassur* regular relax* relief remember repeat*
    retired right rise room rose rough* run running said same saturday sauna say says schedule
    school see seem seemed seems share shift shifts should shower since skin slow* smart snack*
    sofa some sometimes sorry sort sound sounds spend* spent spike* sport* stable start* stat
    statistic* stats stay stayed steady stress* stretch* student study studying such sunday
    suppose sure surpris* sweet take taking tea tell tend terrific than thank* that thats the
    them then there these thing* think this those though thought three through thursday till time
    times today too took total* train* travel* tried true try trying tuesday twice two under
    understand unfortunat* until use used useful vacation value* vegan vegetarian very walk
    walked walking want was wasnt watch* way wednesday week weekday* weekend weeks well went were
    what whatever whats when where whether which while whole why will with without wonder* work
    worked working workout works worse would yeah year years yep yes yesterday yet yoga you your
    youre`,
  es: `
    acost* acuerdo acuest* adult* afect* agradec* agradezco ahi algo algun* alta altas alto altos
    anduv* ano anos ansiedad ansios* antes aprox* asi aument* aunque ayer ayuno baja bajaron
    bajas bajo bajos bastante bien buena buenas bueno buenos cada calcul* cambi* caminar caminata
    camine caos casa casi cena cenar cene cerveza* chocolate cierto cinco claro clase clases
    comer comi comida como comprend* con confuso convence copa copas corporal correct* correr
    corri cosa cosas crees creo cual cuales cuando cuant* cuarto cuatro cuenta curios* dame debe
    decir* del dentro deporte desayun* desde despues detalle* dia dias dice dime dio disculp*
    domingo donde dos ducha dudo durante edad ejercicio* ella entend* entiendo entonces entre
    entren* era esa esas escuela ese eso esos esta estaba estado estan estar estas este esto
    estos estoy estres* estudi* estuv* exact* excelente explic* facil favor feliz fin final finde
    frecuencia fue fueron gimnasio gracias habia habitacion hace hacer han has hasta hay hecho
    hice hizo hola hora horario* hoy hubo ideal igual imagin* increible infusion intentare
    intentarlo interesante jubilad* jueves justo las leer lenta lento leo leyendo libro listo
    llego llegue logico logre los luego lunes madrugada mal mala malo manana mantuv* martes mas
    maxim* mayor media medio medir meditacion meditar medito mejor* menor menos mes meses
    mientras miercoles minim* minuto* mio mis misma mismo momento monton mucha muchas mucho
    muchos muy nivel* normal* nos numero* nunca oficina olvid* otra otras otro otros para parec*
    parte pasa pasada pasado pase paso pense peor perdon* perfecto pero piel poca pocas poco
    pocos podria* por porcentaje porfa* posible prefiero primer* probabl* probar* puede* puedo
    que quedarme quede quedo queria quiero quiza quizas rango rapid* rato razon real realmente
    recuerdo referia refiero regular* relaj* repit* respuesta* reunion* ritmo sabado saber sabes
    sabia sacar sale salio saque sea segun* seguro ser sera seria sido siempre significa sin
    sirve sobre sofa solo son sorprend* subieron subio suele* super supongo tal tambien tampoco
    tan tanta tantas tanto tantos tarde tele temprano tener tengo tenia tenido tiene tienes tipo
    toda todas todo todos trabaj* trabajo tranquil* tres turno turnos tus tuve tuvo ultim* una
    unas uno unos util vacaciones vale valor* vario veces vegan* vegetarian* ver verdad vez
    viajando viaje viernes vino voy yoga`,
  zh: `
    我 你 您 的 地 得 了 着 过 是 有 没 不 在 和 跟 与 或 也 都 还 又 就 才 只 很 太 挺 更 最 偏
    较 这 那 哪 它 个 些 次 点 几 多 少 高 低 快 慢 好 差 长 短 早 晚 夜 天 周 月 年 岁 分 秒 半
    一 二 两 三 四 五 六 七 八 九 十 百 吗 呢 吧 啊 呀 嘛 哦 啦 么 啥 咋 请 问 帮 给 让 对 从 到
    为 会 能 要 想 该 算 用 花 占 看 说 讲 做 来 去 上 下 里 中 前 后 每 总 共 觉 久 升 降 样 率
    值 度 昨 今 怎么 怎样 什么 如何 是否 可以 可能 应该 需要 知道 明白 告诉 觉得 感觉 好像 正常
    标准 合格 达标 理想 健康 稳定 平稳 规律 水平 范围 情况 状况 状态 表现 变化 波动 比例 因素
    时候 时间 小时 分钟 凌晨 中途 期间 整晚 大概 到底 究竟 其实 真的 已经 而且 但是 不过 所以
    因为 如果 还行 不错 一般 皮肤 体温 指标 成年人 年龄 运动 锻炼 跑步 健身 训练 工作 加班 焦虑
    压力 晚饭 夜宵 下午 房间 卧室 上床 躺 麻烦 谢谢 计算 增加 减少 具体 实际 快速 变异性 期 间 准
    稳 主要 出现 浓度 顺利 均匀 玩 信 相信 同意 怀疑 重复 放心 安心 感谢 抱歉 意思 回答 答案 建议
    懂 理解 忘 记得 记住 试 尽量 努力 坚持 当然 确实 原来 如此 果然 难怪 估计 大约 也许 反正 从来
    基本 经常 偶尔 有时 简单 有趣 奇怪 靠谱 开心 满意 忙 上班 下班 倒班 开会 上课 学习 看书 读书
    电视 追剧 出差 休假 放假 周末 在家 散步 瑜伽 冥想 洗澡 吃饭 早饭 午饭 牛奶 奶茶 茶 大 当时
    值班 红酒 啤酒 杯 好奇 退休 不同意`,
};
