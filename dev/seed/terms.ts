export const ENGLISH_TERMS = `1. Purpose
This advance is company money, entrusted to you for small and urgent purchases on the project named above. You may not spend it on another project, on personal needs or on wages, or lend it to anyone.

2. Receipts
Obtain a tax invoice for every purchase. For a purchase of SAR 1,000 or more, the invoice must show the company's name and VAT number. Keep each paper original until the advance is settled.

3. Submission
Submit each receipt within seven days of the purchase. Check the vendor, date, tax and total before you submit, and explain any correction in the note.

4. Approval
An expense counts against the advance only once the finance office approves it. You remain answerable for a rejected expense until you correct it and it is approved.

5. Limits
Do not split a purchase to stay below an approval limit. Equipment, subcontracts and recurring services go through the procurement department.

6. Safekeeping
Keep the cash apart from your own money. Report any loss or theft to the project manager and the finance office on the same day. The finance office may count the cash at any time.

7. Settlement
The advance is settled when the project ends, before your annual leave, when you move to another project or when the finance office asks. Return the remaining amount within five working days of settlement.

8. Unreturned amounts
The company may recover an amount that is neither supported by approved receipts nor returned, to the extent that the labor law allows.`;

export const ARABIC_TERMS = `أولاً: الغرض من العهدة
هذه العهدة من أموال الشركة، وتُسلَّم إليك للمشتريات النثرية والعاجلة للمشروع المذكور أعلاه. ولا يجوز صرفها على مشروع آخر أو على أغراض شخصية أو أجور، ولا إقراضها للغير.

ثانياً: الفواتير
يلزم الحصول على فاتورة ضريبية عن كل عملية شراء. وإذا بلغت قيمتها 1,000 ريال أو أكثر وجب أن تتضمن اسم الشركة ورقمها الضريبي. وتُحفظ الأصول الورقية إلى حين تسوية العهدة.

ثالثاً: تقديم المصروفات
تُقدَّم كل فاتورة خلال سبعة أيام من تاريخ الشراء، بعد مراجعة اسم المورّد والتاريخ والضريبة والإجمالي، مع بيان سبب أي تصحيح في الملاحظة.

رابعاً: الاعتماد
لا يُحتسب المصروف من العهدة إلا بعد اعتماده من الإدارة المالية. ويبقى المصروف المرفوض في ذمتك إلى أن يُصحَّح ويُعتمد.

خامساً: حدود الصرف
لا يجوز تجزئة المشتريات لتفادي حدود الصلاحية. وتُطلب المعدات وأعمال المقاولة من الباطن والخدمات الدورية عن طريق إدارة المشتريات.

سادساً: حفظ النقد
يُحفظ نقد العهدة منفصلاً عن أموالك الخاصة، ويُبلَّغ مدير المشروع والإدارة المالية بأي فقد أو سرقة في اليوم نفسه. وللإدارة المالية جرد العهدة في أي وقت.

سابعاً: التسوية
تُسوّى العهدة عند انتهاء المشروع، أو قبل إجازتك السنوية، أو عند نقلك إلى مشروع آخر، أو بطلب من الإدارة المالية. ويُردّ المبلغ المتبقي خلال خمسة أيام عمل من التسوية.

ثامناً: المبالغ غير المردودة
للشركة استيفاء أي مبلغ لم تؤيده فواتير معتمدة ولم يُردّ، في الحدود التي يجيزها نظام العمل.`;
