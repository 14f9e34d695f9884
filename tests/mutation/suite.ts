// The tests that judge a mutant, quickest first.
import '../../Core/test/suggest.test';
import '../../Core/test/patch-protocol.test';
import '../../Simulator/test/pump/driver.test';
import '../../Simulator/test/pump/calculator.test';
import '../../Simulator/test/pump/other-phone.test';
import '../../Simulator/test/pump/journal.test';
import '../../Simulator/test/pump/binding.test';
import '../../Simulator/test/pump/delivery.test';
import '../../Simulator/test/pump/basal.test';
