import { parseSentence, removeBracketedWords } from "@/test/quick-add-sentences";

test.each([
  ["Dentist [Jan 20]", "2027-01-20"],
  ["MOT [March 13]", "2027-03-13"],
  ["GP [20 Jan 10.30am]", "2027-01-20 10:30-11:30"],
  ["Boiler service [3/2]", "2027-02-03"],
  ["Boiler service [on 03/02/2027 at 14:00]", "2027-02-03 14:00-15:00"],
  ["Haircut [a week on Friday]", "2027-01-22"],
  ["Haircut [Monday week]", "2027-01-25"],
  ["Tea with Nan [Sunday half 3]", "2027-01-17 15:30-16:30"],
  ["Bins [every fortnight on Tuesday]", "2027-01-19 FREQ=WEEKLY;INTERVAL=2;BYDAY=TU"],
  ["Chase invoice [in a fortnight]", "2027-01-27"],
  ["Parents evening [Thurs 21st at 6]", "2027-01-21 18:00-19:00"],
  ["Half term [15th-19th February]", "2027-02-15 to 2027-02-19"],
  ["Train [at quarter to 9 on Monday]", "2027-01-18 08:45-09:45"],
  ["Self assessment [by the 31st of January]", "2027-01-31"],
  ["Mow lawn [at the weekend]", "2027-01-16"],
  ["Dentist [Tues 19 Jan at 2.15]", "2027-01-19 14:15-15:15"],
  ["Dentist [19.01.2027]", "2027-01-19"],
  ["Pub quiz [every Thursday 7.30pm]", "2027-01-14 19:30-20:30 FREQ=WEEKLY;BYDAY=TH"],
  ["Council tax [on the 1st every month]", "2027-02-01 FREQ=MONTHLY;BYMONTHDAY=1"],
  ["Cleaner [fortnightly from Monday]", "2027-01-18 FREQ=WEEKLY;INTERVAL=2;BYDAY=MO"],
  ["Holiday [3rd to 10th April]", "2027-04-03 to 2027-04-10"],
  ["Five-a-side [Thursday 18:00-19:00]", "2027-01-14 18:00-19:00"],
  ["Train to Leeds [Friday 0745]", "2027-01-15 07:45-08:45"],
  ["Lunch [tomorrow at half twelve]", "2027-01-14 12:30-13:30"],
  ["Survey [w/c 25 Jan]", "2027-01-25"],
  ["Nursery pick up [at 5.15]", "2027-01-13 17:15-18:15"],
  ["Boiler [Fri 22/1 between 8am and 1pm]", "2027-01-22 08:00-13:00"],
  ["Tesco delivery [Sat 9-10am]", "2027-01-16 09:00-10:00"],
  ["Call Gran [Friday week]", "2027-01-22"],
  ["Call Gran [a week today]", "2027-01-20"],
  ["Call Gran [at ten past four]", "2027-01-13 16:10-17:10"],
  ["Call Gran [Monday 1st Feb]", "2027-02-01"],
  ["Call Gran [this eve]", "2027-01-13 19:00-20:00"],
  ["Call Gran [28/1]", "2027-01-28"],
  ["Recycling [alternate Thursdays]", "2027-01-14 FREQ=WEEKLY;INTERVAL=2;BYDAY=TH"],
  ["Renew Radio Times [next Monday]", "2027-01-18"],
  ["Dentist [10.30 tomorrow]", "2027-01-14 10:30-11:30"],
  ["Workshop [Thursday 9-17]", "2027-01-14 09:00-17:00"],
  ["Design review [tomorrow 14-15:30]", "2027-01-14 14:00-15:30"],
  ["Trade fair [15-17 February]", "2027-02-15 to 2027-02-17"],
])("reads the schedule of %p", (sentence, schedule) => {
  expect(parseSentence("en-GB", sentence)).toEqual({
    title: removeBracketedWords(sentence),
    schedule,
  });
});

test.each([
  "Sunday roast ingredients",
  "Buy After Eights",
  "Book Bank Holiday Monday cover",
  "Buy Daily Mail",
  "Buy the Mail on Sunday",
  "Watch News at Ten",
  "Proofread pages 14-16",
  "Hire 15-20 chairs",
])("leaves %p whole", (title) => {
  expect(parseSentence("en-GB", title)).toEqual({ title, schedule: "" });
});
