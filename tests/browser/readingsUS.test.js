import { testEveryReading } from '../support/readingTest.js';

testEveryReading('US');
