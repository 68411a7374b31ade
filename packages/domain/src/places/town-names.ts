/**
 * Towns with more than one name. A line has the state's code and today's name, then older and
 * everyday names, GeoNames' among them. The names in Hindi, Marathi, Bengali, Tamil, Telugu and
 * Kannada are model-written.
 */
const LINES = `
16 Mumbai, Bombay, मुंबई, मुम्बई, बंबई, মুম্বাই, மும்பை, ముంబై, ಮುಂಬೈ
07 Delhi, Dilli, Delhi NCR, दिल्ली, দিল্লি, டெல்லி, தில்லி, ఢిల్లీ, ದೆಹಲಿ
07 New Delhi, नई दिल्ली, नवी दिल्ली, নয়াদিল্লি, புது தில்லி, న్యూఢిల్లీ, ನವದೆಹಲಿ
19 Bengaluru, Bangalore, बेंगलुरु, बैंगलोर, बंगलौर, बंगळूरु, বেঙ্গালুরু, பெங்களூரு, బెంగళూరు, ಬೆಂಗಳೂರು
28 Kolkata, Calcutta, कोलकाता, कलकत्ता, কলকাতা, கொல்கத்தா, కోల్కతా, ಕೋಲ್ಕತ್ತಾ
25 Chennai, Madras, चेन्नई, मद्रास, চেন্নাই, சென்னை, చెన్నై, ಚೆನ್ನೈ
09 Ahmedabad, Amdavad, अहमदाबाद, আহমেদাবাদ, அகமதாபாத், అహ్మదాబాద్, ಅಹಮದಾಬಾದ್
40 Hyderabad, हैदराबाद, হায়দরাবাদ, ஹைதராபாத், ஐதராபாத், హైదరాబాద్, ಹೈದರಾಬಾದ್
16 Pune, Poona, पुणे, पूना, পুনে, புனே, పుణె, పూణే, ಪುಣೆ
09 Surat, सूरत, सुरत, সুরাট, சூரத், సూరత్, ಸೂರತ್
36 Kanpur, Cawnpore, कानपुर, कानपूर, কানপুর, கான்பூர், కాన్పూర్, ಕಾನ್ಪುರ
24 Jaipur, जयपुर, जयपूर, জয়পুর, ஜெய்ப்பூர், జైపూర్, ಜೈಪುರ
16 Navi Mumbai, New Bombay, नवी मुंबई, নবি মুম্বাই, நவி மும்பை, నవీ ముంబై, ನವಿ ಮುಂಬೈ
36 Lucknow, लखनऊ, लखनौ, লখনউ, லக்னோ, లక్నో, ಲಕ್ನೋ
16 Nagpur, नागपुर, नागपूर, নাগপুর, நாக்பூர், నాగ్పూర్, ನಾಗಪುರ
35 Indore, इंदौर, इंदूर, ইন্দোর, இந்தூர், ఇండోర్, ಇಂದೋರ್
34 Patna, पटना, पाटणा, পাটনা, பாட்னா, పాట్నా, ಪಾಟ್ನಾ
35 Bhopal, भोपाल, भोपाळ, ভোপাল, போபால், భోపాల్, ಭೋಪಾಲ್
23 Ludhiana, लुधियाना, লুধিয়ানা, லூதியானா, లూధియానా, ಲುಧಿಯಾನ
36 Agra, आगरा, आग्रा, আগ্রা, ஆக்ரா, ఆగ్రా, ಆಗ್ರಾ
09 Vadodara, Baroda, वडोदरा, बड़ौदा, बडोदा, ভদোদরা, வடோதரா, వడోదర, ವಡೋದರಾ
16 Nashik, Nasik, नासिक, नाशिक, নাসিক, நாசிக், నాసిక్, ನಾಸಿಕ್
16 Thane, ठाणे, থানে, தானே, థానే, ಠಾಣೆ
36 Meerut, मेरठ, মিরাট, மீரட், మీరట్, ಮೀರತ್
10 Faridabad, फ़रीदाबाद, ফরিদাবাদ, பரிதாபாத், ఫరీదాబాద్, ಫರಿದಾಬಾದ್
36 Ghaziabad, ग़ाज़ियाबाद, गाझियाबाद, গাজিয়াবাদ, காசியாபாத், ఘజియాబాద్, ಗಾಜಿಯಾಬಾದ್
09 Rajkot, राजकोट, রাজকোট, ராஜ்கோட், రాజ్కోట్, ರಾಜ್ಕೋಟ್
36 Varanasi, Banaras, Benares, Kashi, वाराणसी, बनारस, বারাণসী, வாரணாசி, వారణాసి, ವಾರಾಣಸಿ
23 Amritsar, अमृतसर, অমৃতসর, அமிர்தசரஸ், అమృత్సర్, ಅಮೃತಸರ
36 Prayagraj, Allahabad, प्रयागराज, इलाहाबाद, প্রয়াগরাজ, பிரயாக்ராஜ், ప్రయాగ్రాజ్, ಪ್ರಯಾಗರಾಜ್
02 Visakhapatnam, Vizag, Waltair, विशाखापत्तनम, বিশাখাপত্তনম, விசாகப்பட்டினம், విశాఖపట్నం, ವಿಶಾಖಪಟ್ಟಣ
35 Jabalpur, Jubbulpore, जबलपुर, जबलपूर, জবলপুর, ஜபல்பூர், జబల్పూర్, ಜಬಲ್ಪುರ
28 Howrah, Haora, हावड़ा, হাওড়া, ஹவுரா, హౌరా, ಹೌರಾ
16 Chhatrapati Sambhajinagar, Aurangabad, Sambhajinagar, छत्रपती संभाजीनगर, औरंगाबाद, ঔরঙ্গাবাদ, அவுரங்காபாத், ఔరంగాబాద్, ಔರಂಗಾಬಾದ್
16 Solapur, Sholapur, सोलापुर, सोलापूर, সোলাপুর, சோலாப்பூர், సోలాపూర్, ಸೊಲ್ಲಾಪುರ
12 Srinagar, श्रीनगर, শ্রীনগর, ஸ்ரீநகர், శ్రీనగర్, ಶ್ರೀನಗರ
05 Chandigarh, चंडीगढ़, चंदीगड, চণ্ডীগড়, சண்டிகர், చండీగఢ్, ಚಂಡೀಗಢ
25 Coimbatore, Kovai, कोयंबटूर, কোয়েম্বাটুর, கோயம்புத்தூர், கோவை, కోయంబత్తూరు, ಕೊಯಮತ್ತೂರು
24 Jodhpur, जोधपुर, जोधपूर, যোধপুর, ஜோத்பூர், జోధ్పూర్, ಜೋಧಪುರ
25 Madurai, मदुरै, मदुराई, মাদুরাই, மதுரை, మదురై, ಮಧುರೈ
03 Guwahati, Gauhati, गुवाहाटी, গুয়াহাটি, குவஹாத்தி, గువాహటి, ಗುವಾಹಟಿ
35 Gwalior, ग्वालियर, ग्वाल्हेर, গোয়ালিয়র, குவாலியர், గ్వాలియర్, ಗ್ವಾಲಿಯರ್
02 Vijayawada, Bezawada, विजयवाड़ा, বিজয়ওয়াড়া, விஜயவாடா, విజయవాడ, ವಿಜಯವಾಡ
19 Mysuru, Mysore, मैसूर, म्हैसूर, মহীশূর, மைசூர், మైసూరు, ಮೈಸೂರು
38 Ranchi, रांची, राँची, রাঁচি, ராஞ்சி, రాంచీ, ರಾಂಚಿ
38 Dhanbad, धनबाद, ধানবাদ, தன்பாத், ధన్బాద్, ಧನಬಾದ್
19 Hubballi, Hubli, हुबली, हुबळी, হুবলি, ஹூப்ளி, హుబ్లీ, ಹುಬ್ಬಳ್ಳಿ
13 Thiruvananthapuram, Trivandrum, तिरुवनंतपुरम, তিরুবনন্তপুরম, திருவனந்தபுரம், తిరువనంతపురం, ತಿರುವನಂತಪುರ
13 Kochi, Cochin, Ernakulam, कोच्चि, कोची, কোচি, கொச்சி, కొచ్చి, ಕೊಚ್ಚಿ
21 Bhubaneswar, Bhubaneshwar, भुवनेश्वर, ভুবনেশ্বর, புவனேஸ்வர், భువనేశ్వర్, ಭುವನೇಶ್ವರ
10 Gurugram, Gurgaon, गुरुग्राम, गुड़गांव, গুরুগ্রাম, குருகிராம், గురుగ్రామ్, ಗುರುಗ್ರಾಮ
36 Noida, नोएडा, নয়ডা, நொய்டா, నోయిడా, ನೋಯ್ಡಾ
37 Raipur, रायपुर, रायपूर, রায়পুর, ராய்ப்பூர், రాయ్పూర్, ರಾಯಪುರ
25 Tiruchirappalli, Trichy, Tiruchi, तिरुचिरापल्ली, তিরুচিরাপল্লি, திருச்சிராப்பள்ளி, திருச்சி, తిరుచిరాపల్లి, ತಿರುಚಿರಾಪಳ್ಳಿ
19 Mangaluru, Mangalore, मंगलुरु, मंगळूर, ম্যাঙ্গালোর, மங்களூர், మంగళూరు, ಮಂಗಳೂರು
02 Tirupati, तिरुपति, तिरुपती, তিরুপতি, திருப்பதி, తిరుపతి, ತಿರುಪತಿ
22 Puducherry, Pondicherry, Pondy, पुदुचेरी, पांडिचेरी, পুদুচেরি, புதுச்சேரி, పుదుచ్చేరి, ಪುದುಚೇರಿ
33 Panaji, Panjim, पणजी, পানাজি, பனாஜி, పనాజీ, ಪಣಜಿ
01 Sri Vijaya Puram, Port Blair, पोर्ट ब्लेयर
02 Anantapur, Anantapuramu, అనంతపురం
02 Eluru, Ellore, ఏలూరు
02 Guntur, गुंटूर, గుంటూరు
02 Kadapa, Cuddapah, కడప
02 Kakinada, కాకినాడ
02 Kurnool, కర్నూలు
02 Nellore, నెల్లూరు
02 Rajamahendravaram, Rajahmundry, రాజమహేంద్రవరం, రాజమండ్రి
03 Sivasagar, Sibsagar
09 Bharuch, Broach, भरूच
09 Bhavnagar, भावनगर
09 Gandhinagar, गांधीनगर
09 Jamnagar, जामनगर
10 Kurukshetra, Thanesar, कुरुक्षेत्र
10 Panipat, पानीपत
10 Rohtak, रोहतक
11 Dharamshala, Dharamsala, धर्मशाला
11 Shimla, Simla, शिमला
12 Baramulla, Baramula
12 Jammu, जम्मू
13 Alappuzha, Alleppey
13 Kannur, Cannanore
13 Kollam, Quilon, கொல்லம்
13 Kozhikode, Calicut, कोझिकोड, கோழிக்கோடு
13 Palakkad, Palghat, பாலக்காடு
13 Thalassery, Tellicherry
13 Thrissur, Trichur, திருச்சூர்
16 Ahilyanagar, Ahmednagar, Ahmadnagar, अहिल्यानगर, अहमदनगर
16 Akola, अकोला
16 Ambernath, Amarnath, अंबरनाथ
16 Amravati, अमरावती
16 Borivali, Borivli, बोरीवली
16 Chandrapur, Chanda, चंद्रपूर
16 Dharashiv, Osmanabad, धाराशिव
16 Dhule, Dhulia, धुळे
16 Dombivli, डोंबिवली
16 Jalgaon, जळगाव
16 Kalyan, कल्याण
16 Kolhapur, कोल्हापूर, ಕೊಲ್ಹಾಪುರ
16 Latur, लातूर
16 Lonavala, Lonavla, लोणावळा
16 Nanded, नांदेड
16 Pimpri-Chinchwad, Pimpri, पिंपरी चिंचवड
16 Sangli, सांगली
16 Satara, सातारा
19 Ballari, Bellary, ಬಳ್ಳಾರಿ, బళ్ళారి
19 Belagavi, Belgaum, बेळगाव, ಬೆಳಗಾವಿ
19 Chikkamagaluru, Chikmagalur, ಚಿಕ್ಕಮಗಳೂರು
19 Davanagere, Davangere, ದಾವಣಗೆರೆ
19 Hassan, ಹಾಸನ
19 Hosapete, Hospet, ಹೊಸಪೇಟೆ
19 Kalaburagi, Gulbarga, ಕಲಬುರಗಿ
19 Madikeri, Mercara, Coorg, ಮಡಿಕೇರಿ
19 Shivamogga, Shimoga, ಶಿವಮೊಗ್ಗ
19 Tumakuru, Tumkur, ತುಮಕೂರು
19 Udupi, ಉಡುಪಿ
19 Vijayapura, Bijapur, ವಿಜಯಪುರ
21 Balasore, Baleshwar
21 Brahmapur, Berhampur
21 Cuttack, कटक, কটক
21 Nabarangpur, Nowrangapur
21 Rourkela, Raurkela, राउरकेला
23 Firozpur, Ferozepore
23 Jalandhar, Jullundur, जालंधर
23 Mohali, SAS Nagar, मोहाली
23 Patiala, पटियाला
23 Rupnagar, Ropar
24 Ajmer, अजमेर
24 Bikaner, बीकानेर
24 Chittorgarh, Chittaurgarh, चित्तौड़गढ़
24 Kota, कोटा
24 Mount Abu, Abu, माउंट आबू
24 Sri Ganganagar, Ganganagar, श्रीगंगानगर
24 Udaipur, उदयपुर
25 Erode, ஈரோடு
25 Hosur, ஓசூர், ಹೊಸೂರು
25 Kanchipuram, Conjeevaram, காஞ்சிபுரம்
25 Kanyakumari, Kanniyakumari, Cape Comorin, कन्याकुमारी, கன்னியாகுமரி
25 Ooty, Udhagamandalam, Ootacamund, ஊட்டி
25 Salem, सेलम, சேலம்
25 Thanjavur, Tanjore, தஞ்சாவூர்
25 Theni, Teni, தேனி
25 Thoothukudi, Tuticorin, தூத்துக்குடி
25 Tirunelveli, Nellai, திருநெல்வேலி
25 Tiruppur, திருப்பூர்
25 Vellore, வேலூர்
26 Agartala, अगरतला, আগরতলা
28 Asansol, आसनसोल, আসানসোল
28 Bardhaman, Barddhaman, Burdwan, বর্ধমান
28 Cooch Behar, Koch Bihar, কোচবিহার
28 Darjeeling, Darjiling, दार्जिलिंग, দার্জিলিং
28 Durgapur, दुर्गापुर, দুর্গাপুর
28 Hooghly, Hugli, হুগলি
28 Kharagpur, খড়গপুর
28 Malda, English Bazar, Ingraj Bazar, মালদা
28 Medinipur, Midnapore, মেদিনীপুর
28 Serampore, Shrirampur, শ্রীরামপুর
28 Siliguri, सिलीगुड़ी, শিলিগুড়ি
33 Margao, Madgaon, मडगाव
34 Bhagalpur, भागलपुर
34 Gaya, Gaya Ji, गया
34 Munger, Monghyr, मुंगेर
34 Muzaffarpur, मुज़फ़्फ़रपुर
35 Katni, Murwara, कटनी
35 Narmadapuram, Hoshangabad, नर्मदापुरम
35 Sagar, Saugor, सागर
35 Ujjain, उज्जैन
36 Aligarh, अलीगढ़
36 Ayodhya, Ajodhya, अयोध्या
36 Bahraich, Bahraigh, बहराइच
36 Bareilly, बरेली
36 Faizabad, Fyzabad, फ़ैज़ाबाद
36 Gorakhpur, गोरखपुर
36 Jhansi, झांसी
36 Mathura, मथुरा
36 Moradabad, मुरादाबाद
36 Pandit Deen Dayal Upadhyaya Nagar, Mughal Sarai, मुग़लसराय
36 Saharanpur, सहारनपुर
36 Shahjahanpur, Shahjanpur, शाहजहांपुर
37 Bhilai, भिलाई
38 Jamshedpur, Tatanagar, जमशेदपुर, জামশেদপুর
39 Dehradun, Dehra Dun, देहरादून
39 Haridwar, Hardwar, हरिद्वार
39 Nainital, Naini Tal, नैनीताल
39 Rishikesh, ऋषिकेश
40 Karimnagar, కరీంనగర్
40 Khammam, ఖమ్మం
40 Nizamabad, నిజామాబాద్
40 Secunderabad, सिकंदराबाद, సికింద్రాబాద్
40 Warangal, वारंगल, వరంగల్
`;

export function townNames(): { state: string; names: string[] }[] {
  return LINES.trim()
    .split('\n')
    .map((line) => ({ state: line.slice(0, 2), names: line.slice(3).split(', ') }));
}
